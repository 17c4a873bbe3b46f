import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHOWN_MS = 6000;

interface ToastState {
  toast: { message: string; undo?: () => void } | null;
}

export const useToast = create<ToastState>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

/** Shows one message at a time, with an Undo button if `undo` is given. */
export function showToast(message: string, undo?: () => void): void {
  clearTimeout(timer);
  timer = setTimeout(dismissToast, SHOWN_MS);
  useToast.setState({ toast: { message, undo } });
  AccessibilityInfo.announceForAccessibility(message);
}
