import { AiStep } from './AiStep';
import { DisclaimerStep } from './DisclaimerStep';
import { HealthStep } from './HealthStep';
import { LanguageStep } from './LanguageStep';

export const onboardingScreens = { LanguageStep, DisclaimerStep, HealthStep, AiStep };
