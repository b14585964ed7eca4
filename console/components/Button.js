let lastPressed;

// The first click of a double click can put another button under the second.
const isStray = ({ detail, currentTarget }) =>
  detail > 1 && currentTarget !== lastPressed;

/** `look` is 'primary', 'quiet' or absent for an outlined pill. */
export default function Button({ look = '', onClick, ...rest }) {
  function press(event) {
    if (isStray(event)) {
      event.preventDefault();
    } else {
      lastPressed = event.currentTarget;
      onClick?.(event);
    }
  }

  return (
    <button
      type="button"
      className={`button ${look}`}
      onClick={press}
      {...rest}
    />
  );
}
