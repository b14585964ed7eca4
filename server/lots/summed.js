/** One row for each distinct `groupOf(row)`, in order, with the sum of its rows' `count`. */
export function summed(rows, groupOf) {
  const groups = new Map();
  for (const row of rows) {
    const group = groupOf(row);
    const name = JSON.stringify(group);
    if (!groups.has(name)) {
      groups.set(name, { ...group, count: 0 });
    }
    groups.get(name).count += row.count;
  }
  return [...groups.keys()].sort().map(name => groups.get(name));
}
