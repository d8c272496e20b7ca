import { Component, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Stands in for the view of react-native-maps, and always shows Germany. */
export class NativeMap extends Component<ViewProps> {
  getMapBoundaries(): Promise<object> {
    return Promise.resolve({
      northEast: { latitude: 55, longitude: 15 },
      southWest: { latitude: 47, longitude: 6 },
    });
  }

  override render(): ReactElement {
    return <View testID="native-map" {...this.props} />;
  }
}

/** Like a marker on iOS, this draws its children and never its `image`. */
export function NativeMarker(props: ViewProps): ReactElement {
  return <View accessible {...props} />;
}
