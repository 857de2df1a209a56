/*
 * On a phone, a screen keeps its layout while another covers it. In a browser the
 * router sets `display: none`, whereupon a virtualised list measures its rows as
 * empty, mounts them all and loses its place.
 */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
