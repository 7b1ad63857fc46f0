import {View} from 'react-native';

/** A tinted square in the middle of a map. */
export default function AreaFrame({side}: {side: number}) {
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 items-center justify-center"
    >
      <View
        className="overflow-hidden rounded-xl border-[3px] border-accent"
        style={{width: side, height: side}}
      >
        <View className="flex-1 bg-accent opacity-10" />
      </View>
    </View>
  );
}
