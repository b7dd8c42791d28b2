/** Renders each component of a registry, in order, with the remaining props. */
export default function RegisteredComponents({registry, ...props}) {
  return Object.entries(registry).map(([name, Component]) => (
    <Component key={name} {...props} />
  ));
}
