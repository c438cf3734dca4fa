import { type NavigatorScreenParams, StackActions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EarSkill } from '@/src/domain/earTraining';
import type { Category } from '@/src/domain/exercises/exercise';
import type { SetId } from '@/src/domain/extendedSets';
import type { Phrase } from '@/src/domain/phrases';

export type TabParamList = {
  Home: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TrackMap: undefined;
  Lesson: { lessonId: string };
  Review: undefined;
  Vocabulary: undefined;
  Flashcard: { wordId: string };
  ExtendedPractice: undefined;
  ExtendedSet: { setId: SetId };
  CategoryDrill: { category: Category };
  HandsFree: undefined;
  HandsFreePlayer: { unitId: string } | { wordIds: string[] };
  Phrases: undefined;
  PhraseDisplay: { phrase: Phrase; isEmergency: boolean };
  EarTraining: undefined;
  EarDrill: { skill: EarSkill; levelId: string };
  TonePrimer: undefined;
  Account: undefined;
  RemoveAds: undefined;
  About: undefined;
  Licenses: undefined;
  LicenseText: { name: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export const POP_TO_HOME = StackActions.popTo('Tabs', { screen: 'Home' });
