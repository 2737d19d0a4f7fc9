import {CommonActions} from '@react-navigation/native';
import {isValidDate} from '@utils/dates';
import {LINK_PREFIX} from '@utils/links';

const SYMBOL_PATTERN = /^[A-Z0-9][A-Z0-9.:/ -]{0,19}$/;

function decodePath(url: string): string {
  try {
    return decodeURIComponent(
      url.slice(LINK_PREFIX.length).replace(/\/*([?#].*)?$/, ''),
    );
  } catch {
    return url;
  }
}

function showTab(screen: string, params?: object): CommonActions.Action {
  return CommonActions.navigate('Tabs', {screen, params}, {pop: true});
}

/** The navigation action for a `quarterbell://` link. */
export function parseLink(url: string): CommonActions.Action {
  const [section = '', ...segments] = decodePath(url).split('/');
  const target = section.toLowerCase();
  const parameter = segments.join('/').toUpperCase();
  if (target === 'company' && SYMBOL_PATTERN.test(parameter)) {
    return CommonActions.navigate('Company', {symbol: parameter});
  }
  if (target === 'calendar' && isValidDate(parameter)) {
    return showTab('Calendar', {date: parameter});
  }
  if (target === 'favorites') {
    return showTab('Favorites');
  }
  return target === ''
    ? showTab('Calendar')
    : CommonActions.navigate('UnknownLink');
}
