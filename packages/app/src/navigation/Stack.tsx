import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();

/** A native stack shows one screen at a time. */
export const SHOWS_PANELS: boolean = false;
