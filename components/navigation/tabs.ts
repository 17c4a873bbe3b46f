export const TABS = [
  { name: 'index', label: 'Discover', icon: 'explore', symbol: 'safari.fill' },
  { name: 'seasons', label: 'Seasons', icon: 'calendar-month', symbol: 'calendar' },
  { name: 'library', label: 'Library', icon: 'video-library', symbol: 'play.square.stack.fill' },
  { name: 'assistant', label: 'Assistant', icon: 'chat-bubble', symbol: 'bubble.left.fill' },
  { name: 'profile', label: 'Profile', icon: 'person', symbol: 'person.fill' },
] as const;
