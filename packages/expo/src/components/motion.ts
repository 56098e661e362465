import type { WithSpringConfig } from 'react-native-reanimated';

export const SHORT_SPRING: WithSpringConfig = { duration: 120, dampingRatio: 0.8 };
