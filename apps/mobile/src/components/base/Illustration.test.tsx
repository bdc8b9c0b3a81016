import hamburger from '@iconify-icons/noto/hamburger';
import { render, screen } from '@testing-library/react-native';
import { Illustration } from './Illustration';

/** Returns the props that react-native-svg sends to its native gradient views. */
function getNativeGradients() {
  return screen.UNSAFE_root.findAll(node => String(node.type) === 'RNSVGRadialGradient').map(
    node => node.props,
  );
}

test('a gradient offset without a leading zero keeps its value', () => {
  const body = '<radialGradient id="a"><stop offset=".25" stop-color="#000"/></radialGradient>';

  render(<Illustration source={{ body }} size={48} />);

  const [offset] = getNativeGradients()[0]?.gradient ?? [];
  expect(offset).toBe(0.25);
});

test('two copies of an illustration share no gradient id', () => {
  render(
    <>
      <Illustration source={hamburger} size={48} />
      <Illustration source={hamburger} size={48} />
    </>,
  );

  const ids = getNativeGradients().map(gradient => gradient.name);
  expect(ids).not.toHaveLength(0);
  expect([...new Set(ids)]).toEqual(ids);
});
