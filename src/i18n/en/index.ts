import calendar from './calendar.json';
import common from './common.json';
import errors from './errors.json';
import premium from './premium.json';
import report from './report.json';

export const english = {
  calendar,
  common,
  errors,
  premium,
  report,
};
