import Notice from '../common/Notice';

// `fixes` holds, by a caution's name, what to show inside its notice.
const Cautions = ({cautions, fixes = {}}) =>
  cautions.map(({name, isGrave, text}) => (
    <Notice key={name} isGrave={isGrave} text={text} testID={`cost-${name}`}>
      {fixes[name]}
    </Notice>
  ));

export default Cautions;
