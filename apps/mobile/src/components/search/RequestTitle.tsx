import { StyleSheet, View } from 'react-native';
import { useDisplayFormat } from '../../hooks/useDisplayFormat';
import { describeRequest } from '../../search/header';
import type { SearchRequest } from '../../search/types';
import { SPACING, type TextVariant } from '../../theme';
import { AppText } from '../base/AppText';

interface RequestTitleProps {
  request: SearchRequest;
  titleVariant: TextVariant;
  filterVariant: TextVariant;
}

/** The interpreted request, such as "Ramen · nearby · open now". It wraps between filters. */
export function RequestTitle({ request, titleVariant, filterVariant }: RequestTitleProps) {
  const { title, filters } = describeRequest(request, useDisplayFormat());
  return (
    <View
      accessible
      role="heading"
      aria-label={[title, ...filters].join(' · ')}
      style={styles.line}
    >
      <AppText variant={titleVariant} numberOfLines={2}>
        {title}
      </AppText>
      {filters.map(filter => (
        <AppText key={filter} variant={filterVariant} color="secondaryLabel">
          · {filter}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
});
