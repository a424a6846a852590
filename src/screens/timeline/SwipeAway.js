import { Component } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { themed, usePalette } from '../../context/LookContext';

const STARTS_AT = 12;
const DELETES_AT = 96;
// A browser sends a click after a drag with the mouse.
const CLICK_FOLLOWS = 100;

const Bin = ({ width }) => {
  const [styles, { coral }] = [useStyles(), usePalette()];
  return (
    <View style={[styles.bin, { width: width - SPACE.sm }, width < DELETES_AT && styles.unsure]}>
      <Icon name="trash-can-outline" color={coral.onFill} />
    </View>
  );
};

/** A list item that calls `onSwipe` when dragged well to the left. `children(wasDragged)` draws it. */
export class SwipeAway extends Component {
  state = { pulled: 0 };

  draggedAt = -Infinity;

  wasDragged = () => performance.now() - this.draggedAt < CLICK_FOLLOWS;

  letGo = () => {
    this.draggedAt = performance.now();
    this.setState({ pulled: 0 });
  };

  pan = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
      Boolean(this.props.onSwipe) && -dx > STARTS_AT && -dx > 2 * Math.abs(dy),
    onPanResponderMove: (_, { dx }) => this.setState({ pulled: Math.max(0, -dx) }),
    onPanResponderTerminationRequest: () => false,
    onPanResponderTerminate: this.letGo,
    onPanResponderRelease: (_, { dx }) => {
      this.letGo();
      if (-dx >= DELETES_AT) this.props.onSwipe();
    },
  });

  render() {
    const { pulled } = this.state;
    return (
      <View role="listitem" style={layout.item} {...this.pan.panHandlers}>
        {pulled > SPACE.sm && <Bin width={pulled} />}
        <View style={pulled > 0 && { transform: [{ translateX: -pulled }] }}>
          {this.props.children(this.wasDragged)}
        </View>
      </View>
    );
  }
}

const layout = StyleSheet.create({ item: { touchAction: 'pan-y' } });

const useStyles = themed((palette) => ({
  bin: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: palette.coral.fill,
  },
  unsure: { opacity: 0.5 },
}));
