/** `look` is 'primary', 'quiet' or absent for an outlined pill. */
export default function Button({ look = '', ...rest }) {
  return <button type="button" className={`button ${look}`} {...rest} />;
}
