import type { Screens, Tab } from '@/navigation/types';
import { CircleDetailScreen } from './CircleDetailScreen';
import { CircleEditorScreen } from './CircleEditorScreen';
import { CirclesScreen, useCirclesBadge } from './CirclesScreen';
import type { CirclesParams } from './params';

export const circlesScreens: Screens<CirclesParams> = {
  CircleDetail: CircleDetailScreen,
  CircleEditor: CircleEditorScreen,
};

export const circlesTab: Tab<'Circles'> = { screen: CirclesScreen, useBadge: useCirclesBadge };
