/** A component that draws nothing and records its latest props: the fake map and date picker. */
export function createPropsRecorder<Props>() {
  let latestProps: Props | undefined;
  return {
    Component(props: Props) {
      latestProps = props;
      return null;
    },
    getProps() {
      if (latestProps === undefined) throw new Error('The fake component has not rendered');
      return latestProps;
    },
  };
}
