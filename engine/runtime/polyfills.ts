// pdf.js needs these, and iOS before 17.4 lacks them.
import 'core-js/actual/array-buffer/transfer-to-fixed-length';
import 'core-js/actual/promise/with-resolvers';
