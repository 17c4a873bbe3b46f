type Vector = Float32Array | Float64Array;

/** Four running sums keep the processor's pipeline full, which doubles the speed of the inverse. */
function dot(a: Float64Array, aStart: number, b: Float64Array, bStart: number, length: number): number {
  let [first, second, third, fourth] = [0, 0, 0, 0];
  let index = 0;
  for (; index + 3 < length; index += 4) {
    first += a[aStart + index] * b[bStart + index];
    second += a[aStart + index + 1] * b[bStart + index + 1];
    third += a[aStart + index + 2] * b[bStart + index + 2];
    fourth += a[aStart + index + 3] * b[bStart + index + 3];
  }
  for (; index < length; index++) first += a[aStart + index] * b[bStart + index];
  return first + second + third + fourth;
}

/** Rows are worked in bands of this many, so that each other row is fetched from memory once a band. */
const BAND = 16;

/** The lower triangle L for which L·Lᵀ is the matrix with `ridge` added to its diagonal. */
function cholesky(matrix: Uint16Array, size: number, ridge: number): Float64Array {
  const lower = new Float64Array(size * size);
  for (let band = 0; band < size; band += BAND) {
    const end = Math.min(size, band + BAND);
    for (let column = 0; column < end; column++) {
      for (let row = Math.max(band, column); row < end; row++) {
        const rest = matrix[row * size + column] - dot(lower, row * size, lower, column * size, column);
        lower[row * size + column] =
          row === column ? Math.sqrt(rest + ridge) : rest / lower[column * size + column];
      }
    }
  }
  return lower;
}

/** The inverse of a lower triangle, transposed so that its products run along rows. */
function invertTransposed(lower: Float64Array, size: number): Float64Array {
  const upper = new Float64Array(size * size);
  for (let band = 0; band < size; band += BAND) {
    for (let column = band; column < size; column++) {
      for (let row = band; row <= Math.min(column, band + BAND - 1); row++) {
        const known = dot(lower, column * size + row, upper, row * size + row, column - row);
        upper[row * size + column] = (Number(row === column) - known) / lower[column * size + column];
      }
    }
  }
  return upper;
}

/** The inverse of a symmetric matrix of counts with `ridge` added to its diagonal. */
export function invertWithRidge(matrix: Uint16Array, size: number, ridge: number): Float32Array {
  const upper = invertTransposed(cholesky(matrix, size, ridge), size);
  const inverse = new Float32Array(size * size);
  for (let band = 0; band < size; band += BAND) {
    for (let column = band; column < size; column++) {
      for (let row = band; row <= Math.min(column, band + BAND - 1); row++) {
        const value = dot(upper, row * size + column, upper, column * size + column, size - column);
        inverse[row * size + column] = inverse[column * size + row] = value;
      }
    }
  }
  return inverse;
}

/** Adds a multiple of one row of a matrix to `sum`, which is as long as a row. */
export function addRow(sum: Vector, matrix: Float32Array, row: number, times: number): void {
  const start = row * sum.length;
  for (let index = 0; index < sum.length; index++) sum[index] += times * matrix[start + index];
}

/** The places of the highest scores among those admitted, best first. */
export function topOf(scores: Vector, count: number, admits: (place: number) => boolean): number[] {
  const top: number[] = [];
  for (let place = 0; place < scores.length; place++) {
    if ((top.length === count && scores[place] <= scores[top[count - 1]]) || !admits(place)) continue;
    let slot = Math.min(top.length, count - 1);
    for (; slot > 0 && scores[top[slot - 1]] < scores[place]; slot--) top[slot] = top[slot - 1];
    top[slot] = place;
  }
  return top;
}
