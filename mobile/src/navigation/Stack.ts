import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { StackParamList } from './routes';

export const Stack = createNativeStackNavigator<StackParamList>();

/** Each screen draws its own header. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
