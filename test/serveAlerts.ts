import {buildPage} from './factories';
import type {FakeApi} from './fakes/FakeApi';

/** Serves one account's alerts and the overviews of `companies`. Tests edit the returned state. */
export function serveAlerts(api: FakeApi, companies, symbols = []) {
  const state = {
    companies,
    symbols,
    settings: {
      alertAllFavorites: false,
      eveningReminder: false,
      dateChangeEmail: true,
    },
  };
  const getAlerts = () => ({
    symbols: state.symbols,
    settings: state.settings,
    rejected: [],
  });
  api.on('GET /alerts', getAlerts);
  api.on('PUT /alerts', ({body}) => {
    state.symbols = [...state.symbols, ...body.additions].filter(
      symbol => !body.removals.includes(symbol),
    );
    state.settings = {...state.settings, ...body.settings};
    return getAlerts();
  });
  api.on('GET /companies', ({query}) =>
    buildPage(
      state.companies.filter(({symbol}) =>
        query.symbols.split(',').includes(symbol),
      ),
    ),
  );
  for (const company of companies) {
    api.on(`GET /companies/${company.symbol}`, {
      ...company,
      quote: null,
      reports: [company.nextReport],
      typicalMovePercent: null,
    });
  }
  return state;
}
