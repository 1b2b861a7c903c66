import { getVisibleData, QueryFallback } from './QueryFallback';
import { Screen } from './Screen';

/**
 * Shows a loading or error screen with title until query has data, then children(data). Unlike
 * in QueryScreen, children render their own screen, such as a FormScreen.
 */
export const QueryLoader = ({ query, title, children: renderScreen }) => {
  const data = getVisibleData(query);
  return data ? (
    renderScreen(data)
  ) : (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
};
