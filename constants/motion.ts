export const RIPPLE = {
  frames: {
    '0%': { opacity: 0.5, transform: [{ scale: 0.7 }] },
    '100%': { opacity: 0, transform: [{ scale: 1.25 }] },
  },
  timing: {
    animationDuration: '2s',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-out',
  } as const,
};
