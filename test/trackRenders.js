const listHostElements = (root) => root.findAll((element) => typeof element.type === 'string')

/**
 * Returns a function that lists the host elements under `root` that have rendered since this call.
 * React gives an element a new props object each time that its component renders.
 */
export function trackRenders(root) {
  const previousProps = new Set(listHostElements(root).map((element) => element.props))
  return () => listHostElements(root).filter((element) => !previousProps.has(element.props))
}

export function isInside(element, ancestor) {
  return element !== null && (element === ancestor || isInside(element.parent, ancestor))
}
