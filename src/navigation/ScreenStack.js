import { createStackNavigator } from '@react-navigation/stack';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** screens maps route names to components. The first one is the initial route. */
export const ScreenStack = ({ screens }) => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    {Object.entries(screens).map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);
