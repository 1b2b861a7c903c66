export const FavouritesScreen = () => null;
