import { act, render, screen } from '@testing-library/react-native';
import NativeMapView, { Marker, Polygon } from 'react-native-maps';
import { REGION_VIEWPORTS } from '../../components/maps/viewports';
import { createGoogleMapView } from './createGoogleMapView';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  return {
    __esModule: true,
    default: class extends Component {
      animateToRegion = jest.fn();
      render() {
        return this.props.children;
      }
    },
    Marker: 'Marker',
    Polygon: 'Polygon',
    PROVIDER_GOOGLE: 'google',
  };
});

const GoogleMapView = createGoogleMapView(true);
const RINGS = [[[-8.4, 40.2]], [[-8.3, 40.1]]];
const COORDINATE = { latitude: 40.2, longitude: -8.4 };

function createMap(props) {
  return (
    <GoogleMapView
      camera={REGION_VIEWPORTS.mainland}
      onLoad={jest.fn()}
      {...props}
    />
  );
}

function emitMapEvent(handlerName, nativeEvent) {
  act(() =>
    screen.UNSAFE_getByType(NativeMapView).props[handlerName]({ nativeEvent }),
  );
}

test('there is no map component without a key', () => {
  expect(createGoogleMapView(false)).toBeNull();
});

test('the first ring is the outline and the others are holes', () => {
  render(createMap({ polygons: [{ id: 'a', rings: RINGS }] }));

  expect(screen.UNSAFE_getByType(Polygon).props).toMatchObject({
    coordinates: [COORDINATE],
    holes: [[{ latitude: 40.1, longitude: -8.3 }]],
  });
});

test('a new fill colour reuses the converted geometry', () => {
  render(
    createMap({ polygons: [{ id: 'a', rings: RINGS, fillColor: 'red' }] }),
  );
  const { coordinates } = screen.UNSAFE_getByType(Polygon).props;

  screen.rerender(
    createMap({ polygons: [{ id: 'a', rings: RINGS, fillColor: 'green' }] }),
  );

  expect(screen.UNSAFE_getByType(Polygon).props.coordinates).toBe(coordinates);
});

test('a camera that is set before the map is ready is applied once it is', () => {
  render(createMap());
  screen.rerender(
    createMap({ camera: { lat: 40.2, lon: -8.4, latSpan: 1, lonSpan: 2 } }),
  );

  emitMapEvent('onMapReady');

  expect(
    screen.UNSAFE_getByType(NativeMapView).instance.animateToRegion.mock.calls,
  ).toEqual([[{ ...COORDINATE, latitudeDelta: 1, longitudeDelta: 2 }, 500]]);
});

test.each([
  ['press', [[{ lat: 40.2, lon: -8.4 }]]],
  ['marker-press', []],
])('the action "%s" gives the onPress calls %j', (action, calls) => {
  const onPress = jest.fn();
  render(createMap({ onPress }));

  emitMapEvent('onPress', { action, coordinate: COORDINATE });

  expect(onPress.mock.calls).toEqual(calls);
});

test('a marker stops tracking view changes once it is laid out', () => {
  render(createMap({ markers: [{ id: 'a', lat: 40, lon: -8, tone: 'red' }] }));

  act(() => jest.runOnlyPendingTimers());

  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});
