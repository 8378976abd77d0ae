const MEGABYTE = 1024 * 1024;
const RESERVED_LABELS = 20_000;

const LIMITS = {
  max_distance: 2_000_000,
  max_locations: 1000,
  max_matrix_distance: 1_000_000,
  max_matrix_location_pairs: 1_000_000,
};

/** Valhalla's own generator needs Python. It insists on the sections of services that we never call, too. */
export function valhallaConfig(graphFolder: string): object {
  return {
    logging: { type: '' },
    mjolnir: {
      tile_dir: graphFolder,
      // Each thread of the pool has a cache of its own.
      max_cache_size: 48 * MEGABYTE,
      use_lru_mem_cache: true,
      id_table_size: 1_000_000,
      hierarchy: true,
      shortcuts: true,
      include_driveways: true,
      include_bicycle: false,
      include_pedestrian: false,
      data_processing: { use_admin_db: false },
    },
    loki: {
      actions: ['locate', 'route', 'sources_to_targets'],
      use_connectivity: false,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 1000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
        mvt_max_age: '1800',
      },
    },
    thor: {
      source_to_target_algorithm: 'timedistancematrix',
      clear_reserved_memory: true,
      max_reserved_labels_count_astar: RESERVED_LABELS,
      max_reserved_labels_count_bidir_astar: RESERVED_LABELS,
      max_reserved_labels_count_dijkstras: RESERVED_LABELS,
      max_reserved_labels_count_bidir_dijkstras: RESERVED_LABELS,
    },
    meili: {
      mode: 'auto',
      customizable: [],
      default: {
        sigma_z: 4.07,
        gps_accuracy: 5,
        beta: 3,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        max_search_radius: 100,
        breakage_distance: 2000,
        interpolation_distance: 10,
        search_radius: 50,
        turn_penalty_factor: 0,
      },
      grid: { size: 500, cache_size: 100 },
    },
    service_limits: {
      auto: LIMITS,
      truck: LIMITS,
      pedestrian: { ...LIMITS, min_multimodal_walking_distance: 1, max_multimodal_walking_distance: 10_000 },
      centroid: { ...LIMITS, max_locations: 2 },
      skadi: { max_shape: 1, min_resample: 10 },
      status: { allow_verbose: false },
      isochrone: { ...LIMITS, max_contours: 1, max_time_contour: 1, max_distance_contour: 1 },
      trace: {
        ...LIMITS,
        max_gps_accuracy: 100,
        max_search_radius: 100,
        max_shape: 1,
        max_alternates: 0,
        max_alternates_shape: 1,
      },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_exclude_polygons_vertices: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 500_000,
      max_alternates: 0,
      max_distance_disable_hierarchy_culling: 300_000,
      min_linear_cost_factor: 1,
      max_linear_cost_edges: 0,
    },
  };
}
