export const CODE_RULES = { digits: 6, minutes: 5, tries: 5, perHour: 5 } as const;

export const PIN_RULES = { tries: 5, lockMinutes: 30, resetPauseHours: 24 } as const;

export const SESSION_IDLE_DAYS = 90;

export const VERIFICATION_TRIES_PER_DAY = 5;
