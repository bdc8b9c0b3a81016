import type { TextProps } from 'react-native';
import { useDisplayFormat } from '../../hooks/useDisplayFormat';
import { describeRequest } from '../../search/header';
import type { SearchRequest } from '../../search/types';
import type { SettledSession } from '../../stores/sessionTypes';
import type { TextVariant } from '../../theme';
import { TYPOGRAPHY } from '../../theme';
import { AppText } from '../base/AppText';

/** Returns the request that led to `session`, or null if no request was understood. */
export function getSessionRequest(session: SettledSession): SearchRequest | null {
  if (session.status === 'idle') {
    return null;
  }
  return session.status === 'error' ? session.request : session.search;
}

interface RequestTitleProps extends Pick<TextProps, 'numberOfLines'> {
  request: SearchRequest;
  titleVariant: TextVariant;
  filterVariant: TextVariant;
}

/** The interpreted request, such as "Ramen · nearby · open now". */
export function RequestTitle({
  request,
  titleVariant,
  filterVariant,
  numberOfLines,
}: RequestTitleProps) {
  const { title, filters } = describeRequest(request, useDisplayFormat());
  // Android gives a line the height of its last span, which would clip a larger title.
  const { lineHeight } = TYPOGRAPHY[titleVariant];
  return (
    <AppText role="heading" variant={titleVariant} numberOfLines={numberOfLines}>
      {title}
      <AppText variant={filterVariant} color="secondaryLabel" style={{ lineHeight }}>
        {filters.map(filter => ` · ${filter}`).join('')}
      </AppText>
    </AppText>
  );
}
