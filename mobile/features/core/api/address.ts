import Constants from 'expo-constants';

// A development build finds the backend on the computer that serves its code.
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
const developmentUrl = `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;

export const API_URL = (process.env.EXPO_PUBLIC_API_URL || developmentUrl).replace(/\/$/, '');
