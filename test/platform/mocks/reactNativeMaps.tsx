import { Component, createElement, type ReactNode } from 'react';

export const PROVIDER_GOOGLE = 'google';

/** Host components, so that a test can query their props and fire their events. */
export const Marker = 'NativeMarker';
export const Polygon = 'NativePolygon';

export const setCamera = jest.fn();

export default class MapView extends Component<{ children?: ReactNode }> {
  setCamera = setCamera;

  override render() {
    return createElement('NativeMap', { ...this.props, testID: 'native-map' });
  }
}
