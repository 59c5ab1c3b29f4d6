import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  font,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import {
  createLiveActivity,
  type LiveActivityEnvironment,
  type LiveActivityLayout,
} from 'expo-widgets';
import type { JobStatus } from '@/domain/surfaces/job';
import type { Palettes } from './palettes';

interface Props {
  status: JobStatus;
  palettes: Palettes;
}

function JobActivity(
  { status, palettes }: Props,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  // The Dynamic Island is always black.
  const islandAccent = palettes.dark.accent;
  const bannerAccent = palettes[environment.colorScheme].accent;

  const title = (
    <Text modifiers={[font({ textStyle: 'headline', design: 'serif' })]}>{status.title}</Text>
  );
  const stage = (
    <Text modifiers={[font({ textStyle: 'subheadline' }), lineLimit(1), minimumScaleFactor(0.6)]}>
      {environment.isStale ? status.stalled : status.stage}
    </Text>
  );
  const dial =
    status.progress < 1 ? (
      <ProgressView
        value={status.progress}
        modifiers={[
          progressViewStyle('circular'),
          tint(islandAccent),
          frame({ width: 22, height: 22 }),
          accessibilityLabel(status.stage),
        ]}
      />
    ) : (
      <Image
        systemName="checkmark.circle.fill"
        color={islandAccent}
        size={20}
        modifiers={[accessibilityLabel(status.stage)]}
      />
    );

  function panel(accent: string): LiveActivityLayout['banner'] {
    return (
      <VStack spacing={10} modifiers={[padding({ all: 16 })]}>
        <HStack>
          {title}
          <Spacer />
          {stage}
        </HStack>
        <ProgressView
          value={status.progress}
          modifiers={[progressViewStyle('linear'), tint(accent)]}
        />
      </VStack>
    );
  }

  return {
    banner: panel(bannerAccent),
    expandedBottom: panel(islandAccent),
    compactLeading: dial,
    compactTrailing: stage,
    minimal: dial,
  };
}

export const jobActivities = createLiveActivity<Props>('JobActivity', JobActivity);
