import { Easing } from 'react-native-reanimated';

export const durationsMs = { press: 90, control: 180, sheet: 280, crossFade: 500, fill: 900 };

export const easeOut = Easing.out(Easing.cubic);
