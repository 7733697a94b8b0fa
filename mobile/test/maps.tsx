import { Component } from 'react';
import { View } from 'react-native';

export default class MapView extends Component {
  fitToCoordinates = jest.fn();

  render() {
    return <View testID="map" {...this.props} />;
  }
}

export const Marker = (props) => <View testID="marker" {...props} />;
export const Polyline = (props) => <View testID="polyline" {...props} />;
