import { useDispatch, useSelector } from 'react-redux';
import { textSizeChosen } from '../../Store/reading';

export function useTextSize() {
  const dispatch = useDispatch();
  const textSize = useSelector(({ reading }) => reading.textSize);
  return [textSize, (chosen) => dispatch(textSizeChosen(chosen))];
}
