import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import Account from 'components/Account';
import CreateAccount from 'components/SignIn/CreateAccount';
import ResetPassword from 'components/SignIn/ResetPassword';
import SignIn from 'components/SignIn';
import {colors} from 'theme';
import {ROUTES} from './routes';
import SectionLayout from './SectionLayout';
import {DETAIL_SCREENS, SECTIONS} from './sections';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.background,
  },
};
const DOCUMENT_TITLE = {enabled: false};

const SIGNED_OUT_SCREENS = [
  {name: ROUTES.signIn, component: SignIn},
  {name: ROUTES.createAccount, component: CreateAccount},
  {name: ROUTES.resetPassword, component: ResetPassword},
].map(screen => ({...screen, options: {animation: 'none'}}));

const SIGNED_IN_SCREENS = [
  ...SECTIONS.map(({name, component}) => ({name, component, section: name})),
  {name: ROUTES.account, component: Account, section: ROUTES.account},
  ...DETAIL_SCREENS,
];

function renderScreen({section, ...screenProps}) {
  // Each screen draws its own rail, which a transition would slide.
  const sectionProps = section && {
    options: {animation: 'none'},
    layout: ({children}) => (
      <SectionLayout section={section}>{children}</SectionLayout>
    ),
  };
  return (
    <Stack.Screen key={screenProps.name} {...sectionProps} {...screenProps} />
  );
}

/** Remounts when `userId` changes, so that no route or screen state passes to another account. */
export default function RootNavigator({userId, children}) {
  return (
    <NavigationContainer
      key={userId}
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {(userId ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS).map(renderScreen)}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
