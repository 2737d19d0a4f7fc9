import alerts from './alerts.json';
import account from './account.json';
import calendar from './calendar.json';
import common from './common.json';
import errors from './errors.json';
import appearance from './appearance.json';
import company from './company.json';
import filings from './filings.json';
import glossary from './glossary.json';
import holidays from './holidays.json';
import more from './more.json';
import ratings from './ratings.json';
import screener from './screener.json';
import favorites from './favorites.json';
import predictions from './predictions.json';
import premium from './premium.json';
import report from './report.json';
import signIn from './signIn.json';
import watchlistImport from './watchlistImport.json';
import widget from './widget.json';
import transcript from './transcript.json';

export const english = {
  alerts,
  account,
  calendar,
  common,
  errors,
  appearance,
  company,
  filings,
  glossary,
  holidays,
  more,
  ratings,
  screener,
  favorites,
  predictions,
  premium,
  report,
  signIn,
  watchlistImport,
  widget,
  transcript,
};
