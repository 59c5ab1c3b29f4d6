import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { scenario, SCENARIO_OPTIONS, type Scenario } from './scenario';

/** A tab on the screen's edge that opens the scenario's switches. */
export function ScenarioPanel({
  onChange,
}: {
  onChange: (changes: Partial<Scenario>) => void;
}): ReactNode {
  const current: Record<string, string> = useSyncExternalStore(scenario.onChange, scenario.get);
  const [open, setOpen] = useState(false);
  return (
    <>
      {open && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          {Object.entries(SCENARIO_OPTIONS).map(([name, options]) => (
            <View key={name} style={styles.group}>
              <Text style={styles.name}>{name}</Text>
              {options.map((option) => (
                <Pressable
                  key={option}
                  role="button"
                  onPress={() => onChange({ [name]: option })}
                  style={[styles.option, current[name] === option && styles.chosen]}
                >
                  <Text style={styles.text}>{option}</Text>
                </Pressable>
              ))}
            </View>
          ))}
          <Text style={styles.text}>Changing data or health starts again from nothing.</Text>
        </ScrollView>
      )}
      <Pressable
        role="button"
        aria-label="Scenario"
        hitSlop={12}
        onPress={() => setOpen(!open)}
        style={styles.handle}
      >
        <Text style={styles.text}>{open ? '›' : '‹'}</Text>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', inset: 0, backgroundColor: '#111111f2' },
  content: { gap: 16, padding: 24, paddingVertical: 64 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  name: { width: '100%', color: '#aaaaaa' },
  option: { padding: 10, borderRadius: 6, backgroundColor: '#333333' },
  chosen: { backgroundColor: '#0e7490' },
  text: { color: '#ffffff' },
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    paddingHorizontal: 5,
    paddingVertical: 16,
    backgroundColor: '#555555aa',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
});
