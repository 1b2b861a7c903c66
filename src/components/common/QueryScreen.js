import { getVisibleData, QueryFallback } from './QueryFallback';
import { Screen } from './Screen';

/** A Screen for one query. children and renderFooter are functions of its data. */
export const QueryScreen = ({
  query,
  renderFooter,
  children: renderContent,
  ...screenProps
}) => {
  const data = getVisibleData(query);
  return (
    <Screen
      query={query}
      footer={data && renderFooter?.(data)}
      {...screenProps}
    >
      {data ? renderContent(data) : <QueryFallback query={query} />}
    </Screen>
  );
};
