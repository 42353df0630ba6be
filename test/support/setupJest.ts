import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
