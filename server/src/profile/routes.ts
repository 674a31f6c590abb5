import type { Area } from '../platform/area';

export const profileArea: (areas: Area[]) => Area = () => ({ endpoints: [] });
