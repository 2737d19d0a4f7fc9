import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {FilingItem} from '@api/schema';

export type TabParamList = {
  Calendar: {date?: string} | undefined;
  Favorites: undefined;
  Ratings: undefined;
  Screener: undefined;
  More: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Account: undefined;
  AddFavorite: undefined;
  Import: undefined;
  Appearance: undefined;
  Company: {symbol: string};
  Filing: {filing: FilingItem};
  Glossary: undefined;
  GlossaryIndustry: {industry: string};
  Holidays: undefined;
  Predictions: undefined;
  Premium: undefined;
  Notifications: undefined;
  Transcript: {id: string; symbol: string};
  UnknownLink: undefined;
  SignIn: {reason?: string} | undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
