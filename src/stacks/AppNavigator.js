import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import AppHeader from '../components/app/AppHeader';
import {ROUTES} from '../constants/routes';
import {theme} from '../constants/theme';
import CurrencyScreen from '../screens/CurrencyScreen';
import CustomerScreen from '../screens/CustomerScreen';
import CustomersScreen from '../screens/CustomersScreen';
import HomeScreen from '../screens/HomeScreen';
import IngredientScreen from '../screens/IngredientScreen';
import IngredientsScreen from '../screens/IngredientsScreen';
import LineScreen from '../screens/LineScreen';
import OrderScreen from '../screens/OrderScreen';
import PastOrdersScreen from '../screens/PastOrdersScreen';
import PaymentScreen from '../screens/PaymentScreen';
import PaymentsScreen from '../screens/PaymentsScreen';
import RecipeScreen from '../screens/RecipeScreen';
import RecipesScreen from '../screens/RecipesScreen';
import ReuseScreen from '../screens/ReuseScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SheetScreen from '../screens/SheetScreen';

const {Navigator, Screen} = createStackNavigator();

const SCREENS = {
  [ROUTES.home]: HomeScreen,
  [ROUTES.ingredients]: IngredientsScreen,
  [ROUTES.ingredient]: IngredientScreen,
  [ROUTES.recipes]: RecipesScreen,
  [ROUTES.recipe]: RecipeScreen,
  [ROUTES.line]: LineScreen,
  [ROUTES.customers]: CustomersScreen,
  [ROUTES.customer]: CustomerScreen,
  [ROUTES.currencies]: CurrencyScreen,
  [ROUTES.order]: OrderScreen,
  [ROUTES.pastOrders]: PastOrdersScreen,
  [ROUTES.reuse]: ReuseScreen,
  [ROUTES.payments]: PaymentsScreen,
  [ROUTES.payment]: PaymentScreen,
  [ROUTES.sheet]: SheetScreen,
  [ROUTES.settings]: SettingsScreen,
};

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: theme.colors.background},
};

// A route may have other titles for a new record and for use as a picker.
const titleKeys = ({name, params}) =>
  [
    !params?.id && `newTitle.${name}`,
    params?.replyTo && `pickTitle.${name}`,
    `title.${name}`,
  ].filter(Boolean);

const AppNavigator = () => {
  const {t} = useTranslation();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Navigator
        // In a browser a detached screen has no size, and its list would draw every row.
        detachInactiveScreens={Platform.OS !== 'web'}
        screenOptions={({route}) => ({
          title: t(titleKeys(route)),
          header: props => <AppHeader {...props} />,
          headerMode: 'screen',
          cardStyle: styles.card,
        })}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Screen key={name} name={name} component={component} />
        ))}
      </Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1},
});

export default AppNavigator;
