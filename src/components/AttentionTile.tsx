import type { ReactNode } from 'react';

import type { Tone } from '../constants/theme';
import type { AttentionKind } from '../core/attention';
import { type IconName, IconTile } from './ui';

const TILE_STYLES: Record<AttentionKind, { icon: IconName; tone: Tone }> = {
  overdue: { icon: 'alert-circle-outline', tone: 'danger' },
  exhaustedPackage: { icon: 'ticket-outline', tone: 'warning' },
  unmarked: { icon: 'time-outline', tone: 'warning' },
  billing: { icon: 'paper-plane-outline', tone: 'primary' },
  dueSoon: { icon: 'receipt-outline', tone: 'accent' },
  endingPackage: { icon: 'hourglass-outline', tone: 'primary' },
  absence: { icon: 'repeat', tone: 'secondary' },
  owing: { icon: 'wallet-outline', tone: 'primary' },
  backup: { icon: 'shield-checkmark-outline', tone: 'success' },
};

export function AttentionTile({ kind }: { kind: AttentionKind }): ReactNode {
  return <IconTile {...TILE_STYLES[kind]} />;
}
