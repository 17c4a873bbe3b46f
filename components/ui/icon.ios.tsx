import { SymbolView, type SFSymbol } from 'expo-symbols';

import { useColors } from '@/hooks/use-colors';

import { MaterialIcon, type IconName, type IconProps } from './material-icon';

const symbols: Partial<Record<IconName, SFSymbol>> = {
  add: 'plus',
  'arrow-back': 'chevron.left',
  'arrow-upward': 'arrow.up',
  'auto-awesome': 'sparkles',
  block: 'nosign',
  bookmark: 'bookmark.fill',
  brush: 'paintbrush.fill',
  'calendar-month': 'calendar',
  'chat-bubble': 'bubble.left.fill',
  check: 'checkmark',
  'check-circle': 'checkmark.circle.fill',
  'chevron-right': 'chevron.right',
  close: 'xmark',
  'cloud-off': 'icloud.slash',
  delete: 'trash',
  download: 'square.and.arrow.down',
  edit: 'pencil',
  'error-outline': 'exclamationmark.circle',
  explore: 'safari.fill',
  'favorite-border': 'heart',
  favorite: 'heart.fill',
  'grid-view': 'square.grid.2x2',
  'import-export': 'arrow.up.arrow.down',
  'info-outline': 'info.circle',
  'local-fire-department': 'flame.fill',
  lock: 'lock.fill',
  logout: 'rectangle.portrait.and.arrow.right',
  mic: 'mic.fill',
  'more-horiz': 'ellipsis',
  'more-vert': 'ellipsis',
  notifications: 'bell.fill',
  person: 'person.fill',
  'play-arrow': 'play.fill',
  public: 'globe',
  'qr-code': 'qrcode',
  'qr-code-scanner': 'qrcode.viewfinder',
  remove: 'minus',
  replay: 'arrow.counterclockwise',
  schedule: 'clock',
  search: 'magnifyingglass',
  settings: 'gearshape',
  share: 'square.and.arrow.up',
  shield: 'checkmark.shield.fill',
  star: 'star.fill',
  sync: 'arrow.triangle.2.circlepath',
  'theater-comedy': 'theatermasks.fill',
  'thumb-down': 'hand.thumbsdown.fill',
  'thumb-up': 'hand.thumbsup.fill',
  'trending-up': 'chart.line.uptrend.xyaxis',
  tune: 'slider.horizontal.3',
  'upload-file': 'doc.badge.arrow.up',
  'video-library': 'play.square.stack.fill',
  visibility: 'eye',
  'visibility-off': 'eye.slash',
};

/** The SF Symbol for a Material name; an icon that has none is drawn as on Android. */
export function Icon({ name, size = 22, color = 'quiet' }: IconProps) {
  const colors = useColors();
  const symbol = symbols[name];
  if (!symbol) return <MaterialIcon name={name} size={size} color={color} />;
  return <SymbolView aria-hidden name={symbol} size={size} tintColor={colors[color]} />;
}
