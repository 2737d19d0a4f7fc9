import alerts from './alerts.json';
import account from './account.json';
import calendar from './calendar.json';
import common from './common.json';
import errors from './errors.json';
import favorites from './favorites.json';
import predictions from './predictions.json';
import premium from './premium.json';
import report from './report.json';
import signIn from './signIn.json';
import widget from './widget.json';
import transcript from './transcript.json';

export const english = {
  alerts,
  account,
  calendar,
  common,
  errors,
  favorites,
  predictions,
  premium,
  report,
  signIn,
  widget,
  transcript,
};
