import Constants from 'expo-constants';

export const DEFAULT_SERVER = Constants.expoConfig?.extra?.apiUrl ?? '';

export const CAN_CHANGE_SERVER = true;
