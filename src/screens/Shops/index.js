import { AddShopScreen } from './AddShopScreen';
import { CreateShopScreen } from './CreateShopScreen';
import { MyShopsScreen } from './MyShopsScreen';
import { ShopCodeScreen } from './ShopCodeScreen';
import { ShopScreen } from './ShopScreen';
import { ShopSettingsScreen } from './ShopSettingsScreen';

export const shopScreens = {
  AddShop: AddShopScreen,
  CreateShop: CreateShopScreen,
  MyShops: MyShopsScreen,
  Shop: ShopScreen,
  ShopCode: ShopCodeScreen,
  ShopSettings: ShopSettingsScreen,
};
