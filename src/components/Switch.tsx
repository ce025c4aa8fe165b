import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '../theme/tokens';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="h-11 justify-center"
    >
      <View
        className={`h-7 w-[46px] rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-inputBorder'}`}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface },
});
