import FigureRow from './FigureRow';

const FigureRows = ({rows}) =>
  rows.map((row, at) => <FigureRow key={at} {...row} />);

export default FigureRows;
