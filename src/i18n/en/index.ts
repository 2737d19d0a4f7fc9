import alerts from './alerts.json';
import calendar from './calendar.json';
import common from './common.json';
import errors from './errors.json';
import premium from './premium.json';
import report from './report.json';
import widget from './widget.json';
import transcript from './transcript.json';

export const english = {
  alerts,
  calendar,
  common,
  errors,
  premium,
  report,
  widget,
  transcript,
};
