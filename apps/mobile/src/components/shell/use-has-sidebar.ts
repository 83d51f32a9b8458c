import { useWindowDimensions } from 'react-native';

const SIDEBAR_FROM_WIDTH = 900;

export const useHasSidebar = () => useWindowDimensions().width >= SIDEBAR_FROM_WIDTH;
