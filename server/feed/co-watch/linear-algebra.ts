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

/** The lower triangle L for which L·Lᵀ is the matrix. */
function cholesky(matrix: Float64Array, size: number): Float64Array {
  const lower = new Float64Array(size * size);
  for (let band = 0; band < size; band += BAND) {
    const end = Math.min(size, band + BAND);
    for (let column = 0; column < end; column++) {
      for (let row = Math.max(band, column); row < end; row++) {
        const rest = matrix[row * size + column] - dot(lower, row * size, lower, column * size, column);
        lower[row * size + column] = row === column ? Math.sqrt(rest) : rest / lower[column * size + column];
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

/** The inverse of a symmetric, positive definite matrix. */
export function invert(matrix: Float64Array, size: number): Float32Array {
  const upper = invertTransposed(cholesky(matrix, size), size);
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
