import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://api.quarterbell.example';

test('checks reachability against the API', () => {
  createConnectivity(API_URL);
  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
  });
});

test.each([
  {isConnected: null, isInternetReachable: null, expected: true},
  {isConnected: true, isInternetReachable: true, expected: true},
  {isConnected: true, isInternetReachable: false, expected: false},
  {isConnected: false, isInternetReachable: null, expected: false},
])(
  'connected $isConnected and reachable $isInternetReachable gives $expected',
  ({expected, ...state}) => {
    const listener = jest.fn();
    createConnectivity(API_URL).subscribe(listener);
    NetInfo.addEventListener.mock.lastCall[0](state);
    expect(listener).toHaveBeenCalledWith(expected);
  },
);
